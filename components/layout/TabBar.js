import {StyleSheet, View} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {MAX_COLUMN_WIDTH, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Touchable from '../buttons/Touchable';
import AppText from '../text/AppText';
import Icon from '../text/Icon';

export const TAB_ICONS = {
  Today: 'wb-twilight',
  Verses: 'menu-book',
  Prayer: 'volunteer-activism',
  Journal: 'edit-note',
  Settings: 'settings',
};

export default function TabBar({state, navigation, insets}) {
  const styles = useThemedStyles(createStyles);

  function selectTab(route) {
    // The stack of the focused tab returns to its first screen on this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          const label = translate(`tabs.${route.name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route)}
              style={styles.tab}>
              <View style={[styles.indicator, isSelected && styles.selected]}>
                <Icon name={TAB_ICONS[route.name]} color={color} />
              </View>
              <AppText variant="tabLabel" color={color}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    bar: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
    },
    tabs: {flexDirection: 'row', maxWidth: MAX_COLUMN_WIDTH, width: '100%'},
    tab: {
      alignItems: 'center',
      flex: 1,
      gap: 2,
      paddingBottom: 6,
      paddingTop: SPACING.sm,
    },
    indicator: {
      alignItems: 'center',
      borderRadius: 15,
      height: 30,
      justifyContent: 'center',
      overflow: 'hidden',
      width: 56,
    },
    selected: {backgroundColor: colors.accentSoft},
  });
}
