import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Dimensions } from '../files/types';

const STEP_ZOOM = 3;
const MAX_ZOOM = 8;
/** How far a swipe is carried by its speed, in seconds. */
const GLIDE = 0.15;

interface ViewerLayout {
  stage: Dimensions;
  photos: readonly Partial<Dimensions>[];
  startIndex: number;
}

/** One finger turns the page or, when zoomed, moves the photo; two fingers or a double tap zoom. */
export function useViewerGestures({ stage, photos, startIndex }: ViewerLayout) {
  const last = photos.length - 1;
  const [wanted, setIndex] = useState(startIndex);
  const index = Math.min(wanted, last);
  const [isZoomed, setZoomed] = useState(false);
  const page = useSharedValue(startIndex);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const { width = stage.width, height = stage.height } = photos[index] ?? {};
  const fit = Math.min(stage.width / width, stage.height / height);

  function inside(toX: number, toY: number, zoom: number) {
    'worklet';
    const slackX = Math.max(0, (width * fit * zoom - stage.width) / 2);
    const slackY = Math.max(0, (height * fit * zoom - stage.height) / 2);
    return [clamp(toX, -slackX, slackX), clamp(toY, -slackY, slackY)];
  }

  /** The point under the fingers stays under them. */
  function zoomAround(zoom: number, atX: number, atY: number) {
    'worklet';
    const kept = zoom / scale.get();
    const fromCentreX = atX - stage.width / 2;
    const fromCentreY = atY - stage.height / 2;
    return inside(
      fromCentreX - (fromCentreX - x.get()) * kept,
      fromCentreY - (fromCentreY - y.get()) * kept,
      zoom
    );
  }

  function glideTo(zoom: number, [toX, toY]: number[]) {
    'worklet';
    scale.set(withTiming(zoom));
    x.set(withTiming(toX));
    y.set(withTiming(toY));
    scheduleOnRN(setZoomed, zoom > 1);
  }

  function toggleZoom(atX: number, atY: number) {
    'worklet';
    const zoom = isZoomed ? 1 : STEP_ZOOM;
    glideTo(zoom, zoomAround(zoom, atX, atY));
  }

  function turnTo(next: number) {
    'worklet';
    const target = clamp(next, 0, last);
    page.set(withTiming(target));
    scale.set(1);
    x.set(0);
    y.set(0);
    scheduleOnRN(setZoomed, false);
    scheduleOnRN(setIndex, target);
  }

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) => {
      if (!isZoomed) return page.set(index - translationX / stage.width);
      const to = inside(x.get() + changeX, y.get() + changeY, scale.get());
      x.set(to[0]);
      y.set(to[1]);
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      if (isZoomed) return;
      const travel = translationX + velocityX * GLIDE;
      const turns = completed && Math.abs(travel) > stage.width / 4;
      if (turns) turnTo(index - Math.sign(travel));
      else page.set(withTiming(index));
    });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = clamp(scale.get() * scaleChange, 1, MAX_ZOOM);
      const to = zoomAround(zoom, focalX, focalY);
      scale.set(zoom);
      x.set(to[0]);
      y.set(to[1]);
    })
    .onEnd(() => scheduleOnRN(setZoomed, scale.get() > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd((tap) => toggleZoom(tap.x, tap.y));

  return {
    index,
    isZoomed,
    gesture: Gesture.Simultaneous(pan, pinch, doubleTap),
    turnTo,
    toggleZoom: () => toggleZoom(stage.width / 2, stage.height / 2),
    rowStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: -page.get() * stage.width }],
    })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: x.get() },
        { translateY: y.get() },
        { scale: scale.get() },
      ],
    })),
  };
}
