import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Coordinates } from '@/shared/adapters/Location';
import type { PlaceMapProps } from '@/shared/adapters/PlaceMap';
import { t } from '@/shared/i18n/i18n';

import { toCoordinates, toGridOffset, type GridOffset } from '../model/gridProjection';
import { GridScale, GridZoom } from './GridControls';
import { CELL_SIZE, GridDrawing } from './GridDrawing';

/** The side of one cell, by zoom level. */
const CELL_METERS = [2000, 1000, 500, 200, 100, 50, 20];
const DEFAULT_CELL_METERS = 100;
const NO_OFFSET: GridOffset = { x: 0, y: 0 };

/** Less than the sheet's own threshold, so that a drag on the grid activates first. */
const PAN_MIN_DISTANCE = 6;

/** A plain grid that takes the street map's props. */
export function PlaceGrid({
  center,
  pin,
  radiusMeters,
  onPinChange,
}: Omit<PlaceMapProps, 'onError'>): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [cellMeters, setCellMeters] = useState(DEFAULT_CELL_METERS);
  const [anchor, setAnchor] = useState(center);
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const [previousCenter, setPreviousCenter] = useState(center);
  if (center !== previousCenter) {
    setPreviousCenter(center);
    centerOn(center);
  }

  const metersPerPoint = cellMeters / CELL_SIZE;
  const viewport = anchor && {
    center: toCoordinates(
      { x: -dragOffset.x, y: -dragOffset.y },
      { center: anchor, metersPerPoint },
    ),
    metersPerPoint,
  };
  const isInteractive = viewport !== null && onPinChange !== undefined;

  function centerOn(coordinates: Coordinates | null): void {
    setAnchor(coordinates);
    setDragOffset(NO_OFFSET);
  }

  function changeZoom(level: number): void {
    setCellMeters(CELL_METERS[level] ?? cellMeters);
    centerOn(pin ?? anchor);
  }

  const pan = Gesture.Pan()
    .enabled(isInteractive)
    .runOnJS(true)
    .minDistance(PAN_MIN_DISTANCE)
    .onChange(({ changeX, changeY }) =>
      setDragOffset(({ x, y }) => ({ x: x + changeX, y: y + changeY })),
    );
  const tap = Gesture.Tap()
    .enabled(isInteractive)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const offset = { x: x - size.width / 2, y: y - size.height / 2 };
      if (viewport) onPinChange?.(toCoordinates(offset, viewport));
    });

  return (
    <>
      <GestureDetector
        gesture={Gesture.Race(pan, tap)}
        touchAction={isInteractive ? 'none' : 'auto'}
      >
        <View
          accessible
          role="img"
          aria-label={t(pin ? 'places.grid.withPin' : 'places.grid.withoutPin')}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
          <GridDrawing
            width={size.width}
            height={size.height}
            origin={dragOffset}
            pin={pin && viewport && toGridOffset(pin, viewport)}
            circleRadius={radiusMeters / metersPerPoint}
          />
        </View>
      </GestureDetector>
      {viewport && <GridScale cellMeters={cellMeters} />}
      {isInteractive && (
        <GridZoom
          level={CELL_METERS.indexOf(cellMeters)}
          maxLevel={CELL_METERS.length - 1}
          onChange={changeZoom}
        />
      )}
    </>
  );
}
