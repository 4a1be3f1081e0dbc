import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import MapView, { Circle, Marker, UrlTile, type Region } from 'react-native-maps';

import type { Coordinates } from '@/shared/adapters/Location';
import type { PlaceMapProps } from '@/shared/adapters/PlaceMap';
import { t } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/useTheme';

import { MapboxAttribution } from './MapboxAttribution';
import { getTileUrlTemplate, TILE_SIZE, verifyTileAccess } from './mapboxTiles';

const WORLD_REGION: Region = { latitude: 20, longitude: 0, latitudeDelta: 90, longitudeDelta: 90 };
const STREET_SPAN_DEGREES = 0.005;
const CIRCLE_ALPHA_HEX = '33';

function getStreetRegion(center: Coordinates): Region {
  return { ...center, latitudeDelta: STREET_SPAN_DEGREES, longitudeDelta: STREET_SPAN_DEGREES };
}

export function MapboxMap({
  accessToken,
  center,
  pin,
  radiusMeters,
  onPinChange,
  onError,
}: PlaceMapProps & { accessToken: string }): ReactNode {
  const { mode, tones } = useTheme();
  const mapRef = useRef<MapView>(null);
  const urlTemplate = getTileUrlTemplate(accessToken, mode);
  const isInteractive = onPinChange !== undefined;

  useEffect(() => {
    verifyTileAccess(urlTemplate).catch(onError);
  }, [urlTemplate, onError]);

  useEffect(() => {
    if (center) mapRef.current?.animateToRegion(getStreetRegion(center));
  }, [center]);

  // Without disallowInterruption, a sheet around the map would take over its pan gesture.
  return (
    <>
      <GestureDetector gesture={Gesture.Native().disallowInterruption(true).enabled(isInteractive)}>
        <MapView
          ref={mapRef}
          accessibilityLabel={t(pin ? 'places.map.withPin' : 'places.map.withoutPin')}
          style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}
          initialRegion={center ? getStreetRegion(center) : WORLD_REGION}
          // Android hides its own map through mapType, and iOS through shouldReplaceMapContent.
          mapType={Platform.OS === 'android' ? 'none' : 'standard'}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          onPress={({ nativeEvent }) => onPinChange?.(nativeEvent.coordinate)}
        >
          <UrlTile
            urlTemplate={urlTemplate}
            tileSize={TILE_SIZE}
            shouldReplaceMapContent
            zIndex={-1}
          />
          {pin && (
            <Circle
              center={pin}
              radius={radiusMeters}
              strokeColor={tones.teal.graphic}
              fillColor={tones.teal.graphic + CIRCLE_ALPHA_HEX}
            />
          )}
          {pin && <Marker coordinate={pin} pinColor={tones.brand.graphic} />}
        </MapView>
      </GestureDetector>
      <MapboxAttribution />
    </>
  );
}
