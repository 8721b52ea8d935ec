import {StyleSheet} from 'react-native';

import Column from '../../components/layout/Column';
import SkeletonLines from '../../components/layout/SkeletonLines';
import StaticProgressBar from '../../components/layout/StaticProgressBar';
import Scene from '../../components/scenes/Scene';
import {RADII, SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';

export default function QuietTimeSkeleton() {
  const theme = useTheme();
  return (
    <>
      <Column>
        <StaticProgressBar progress={0} />
      </Column>
      <Scene theme={theme} style={styles.scene}>
        <Column style={styles.text}>
          <SkeletonLines lineCount={1} variant="overline" />
          <SkeletonLines variant="hero" />
        </Column>
      </Scene>
    </>
  );
}

const styles = StyleSheet.create({
  scene: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    flex: 1,
    marginTop: SPACING.lg,
  },
  text: {gap: SPACING.sm, paddingTop: SPACING.xxl + SPACING.xl},
});
