import { useEffect } from 'react';
import { themes } from '@/ui/theme';
import type { MapCanvasProps } from '../map-canvas-props';
import { PinFace } from '../pin-face';
import { MapMarker } from './map-marker';
import { useMapLibre } from './use-maplibre';
import { useShapeSource } from './use-shape-source';
import './map.css';

export default function MapLibreCanvas(props: MapCanvasProps) {
  const { districts, fills, borders, selected, pins, devicePosition, labelOf, onPinPress } = props;
  const { container, map } = useMapLibre(props);
  useShapeSource(map, 'districts', districts);
  useShapeSource(map, 'borders', borders);
  useShapeSource(map, 'selected', selected);

  // Colours are feature state, so recolouring sends no geometry.
  useEffect(() => {
    for (const { key } of districts)
      map?.setFeatureState({ source: 'districts', id: key }, { fill: fills.get(key) ?? null });
  }, [map, districts, fills]);

  return (
    <div ref={container} style={{ height: '100%' }}>
      {map && devicePosition && (
        <MapMarker map={map} position={devicePosition}>
          <div className="device-dot" style={{ background: themes.light.accent, color: themes.light.card }} />
        </MapMarker>
      )}
      {map &&
        pins.map((pin) => (
          <MapMarker key={pin.key} map={map} position={pin.position}>
            <button
              className="pin"
              data-testid="pin"
              aria-label={labelOf(pin)}
              tabIndex={pin.isNearView ? 0 : -1}
              onClick={() => onPinPress(pin)}
            >
              <PinFace count={pin.count} isMerged={pin.members.length > 1} />
            </button>
          </MapMarker>
        ))}
    </div>
  );
}
