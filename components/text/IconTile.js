import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../styles/ThemeContext';
import Icon from './Icon';

export default function IconTile({name, size = 32, isDestructive = false}) {
  const {colors} = useTheme();
  const backgroundColor = isDestructive ? colors.dangerSoft : colors.accentSoft;
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size * 0.32, backgroundColor},
      ]}>
      <Icon
        name={name}
        size={Math.round(size * 0.56)}
        color={isDestructive ? 'danger' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
