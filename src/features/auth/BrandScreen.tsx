import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient } from '../../shared/components/BrandGradient';
import { BrandMark } from '../../shared/components/BrandMark';
import { Card } from '../../shared/components/Card';
import { KeyboardAvoider } from '../../shared/components/KeyboardAvoider';
import { Text } from '../../shared/components/Text';
import { styles } from './BrandScreen.styles';

const COMPACT_MAX_HEIGHT = 700;
/** An open keyboard leaves less than this, and then the form needs all of it. */
const BRAND_MIN_HEIGHT = 540;

interface BrandScreenProps {
  /** The content of the card. */
  children: ReactNode;
  /** A control in the top right corner. */
  corner?: ReactNode;
}

/** The layout of the screens that come before the tabs. */
export function BrandScreen({ children, corner }: BrandScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  const { top, bottom } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [visibleHeight, setVisibleHeight] = useState(windowHeight);
  const isCompact = windowHeight <= COMPACT_MAX_HEIGHT;
  const isBrandVisible = visibleHeight >= BRAND_MIN_HEIGHT;
  return (
    <BrandGradient style={styles.screen}>
      <KeyboardAvoider>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: top }}
          onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
          contentContainerStyle={[styles.content, (isCompact || !isBrandVisible) && styles.compactContent]}
        >
          {isBrandVisible && <View style={styles.corner}>{corner}</View>}
          {isBrandVisible && (
            <View style={styles.brand}>
              <BrandMark size={isCompact ? 56 : 96} />
              <Text variant="headline" color="onBrand" style={styles.appName}>
                {t('appName')}
              </Text>
              <Text color="onBrand" isCentered>
                {t('tagline')}
              </Text>
            </View>
          )}
          <Card style={[styles.card, isCompact && styles.compactCard, { marginBottom: bottom }]}>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoider>
    </BrandGradient>
  );
}
