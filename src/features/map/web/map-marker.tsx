import { Marker, type Map as MapLibre } from 'maplibre-gl';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { LatLng } from '@/geography/types';

interface MapMarkerProps {
  map: MapLibre;
  position: LatLng;
  children: ReactNode;
}

/** Holds its children at a place on the map. */
export function MapMarker({ map, position: { lat, lng }, children }: MapMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  useLayoutEffect(() => {
    const marker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lng]);
  return createPortal(children, element);
}
