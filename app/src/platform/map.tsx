import { getBoundsAround, type Area, type Bounds, type Point } from '@portal/domain/geo';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Marker, type Region } from 'react-native-maps';

export interface MapMarker extends Point {
  /** Must change whenever `content` does, because Android draws the content once into a bitmap. */
  key: string;
  /** The accessible name. */
  label: string;
  /** Centred on the point. */
  content: ReactNode;
  onPress: () => void;
}

export interface MapViewProps {
  /** The accessible name. */
  label: string;
  /** The map moves to this area each time that it receives a different object. */
  focus: Area;
  markers?: MapMarker[];
  /** Turns off panning and zooming. */
  isStatic?: boolean;
  /** Called when the map is first shown and after each move. */
  onBoundsChange?: (bounds: Bounds) => void;
  onPress?: (point: Point) => void;
}

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function convertToRegion(area: Area): Region {
  const { south, west, north, east } = getBoundsAround(area, area.radiusKm);
  return {
    latitude: area.lat,
    longitude: area.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** A map that fills its parent. */
export function MapView({
  label,
  focus,
  markers = [],
  isStatic = false,
  onBoundsChange,
  onPress,
}: MapViewProps): ReactNode {
  const mapRef = useRef<NativeMapView>(null);
  const shownAreaRef = useRef(focus);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || shownAreaRef.current === focus) return;
    shownAreaRef.current = focus;
    mapRef.current?.animateToRegion(convertToRegion(focus));
  }, [isReady, focus]);

  async function reportBounds(): Promise<void> {
    if (!mapRef.current || !onBoundsChange) return;
    const { southWest, northEast } = await mapRef.current.getMapBoundaries();
    onBoundsChange({
      south: southWest.latitude,
      west: southWest.longitude,
      north: northEast.latitude,
      east: northEast.longitude,
    });
  }

  return (
    <NativeMapView
      ref={mapRef}
      accessibilityLabel={label}
      style={[StyleSheet.absoluteFill, isStatic && { pointerEvents: 'none' }]}
      initialRegion={convertToRegion(focus)}
      liteMode={isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setIsReady(true);
        void reportBounds();
      }}
      onRegionChangeComplete={() => void reportBounds()}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press')
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          accessibilityRole="button"
          accessibilityLabel={marker.label}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={CENTRE_ANCHOR}
          stopPropagation
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </NativeMapView>
  );
}
