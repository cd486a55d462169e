import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { BrandGradient } from './BrandGradient';

const CORNER_RADIUS_RATIO = 15 / 64;

export function Logo({ size = 64 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('appName')}
      style={[styles.logo, { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }]}
    >
      <BrandGradient />
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M20.5 25l8 8 15.5-17" stroke={colors.onPrimary} strokeWidth={5.5} />
          <Path d="M19 43h26M19 49.5h26" stroke={colors.brandTint} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { overflow: 'hidden' },
});
