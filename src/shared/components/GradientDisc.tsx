import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { radius, sizes } from '../theme/tokens';
import { BrandGradient } from './BrandGradient';

export function GradientDisc({
  size = sizes.fab,
  children,
}: {
  size?: number;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <BrandGradient style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
        {children}
      </BrandGradient>
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  shadow: { borderRadius: radius.pill, boxShadow: shadows.raised },
  disc: { alignItems: 'center', justifyContent: 'center' },
}));
