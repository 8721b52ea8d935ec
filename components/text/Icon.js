import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';

import {useTheme} from '../../styles/ThemeContext';

export default function Icon({name, size = 24, color = 'accent'}) {
  const {colors} = useTheme();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />
  );
}
