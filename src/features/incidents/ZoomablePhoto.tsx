import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { PhotoPlaceholder } from './PhotoPlaceholder';
import { usePhoto, type Photo } from './usePhoto';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_POINTS = 60;

interface ZoomablePhotoProps {
  photo: Photo;
  label: string;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** A pinch or a double tap zooms. A drag moves a zoomed photo, and otherwise counts as a swipe. */
export function ZoomablePhoto({ photo, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const state = usePhoto(photo);
  const { width, height } = useWindowDimensions();
  const [scale, setScale] = useState(1);
  const [offset, setOffset] = useState({ x: 0, y: 0 });

  function limitOffset(x: number, y: number): { x: number; y: number } {
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return { x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => setScale((value) => clampValue(value * scaleChange, 1, MAX_SCALE))),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(MIN_SWIPE_POINTS)
      .onStart(() => setScale(scale === 1 ? DOUBLE_TAP_SCALE : 1)),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => setOffset(({ x, y }) => limitOffset(x + changeX, y + changeY)))
      .onEnd(({ translationX }) => {
        if (scale === 1 && Math.abs(translationX) > MIN_SWIPE_POINTS) onSwipe(-Math.sign(translationX));
      }),
  );
  const { x, y } = limitOffset(offset.x, offset.y);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        {state.kind === 'ready' ? (
          <Image
            accessible
            aria-label={label}
            source={{ uri: state.uri }}
            resizeMode="contain"
            onError={state.onDecodeError}
            style={[styles.image, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
          />
        ) : (
          <PhotoPlaceholder {...state} color="onBrand" />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1, width: '100%' },
});
