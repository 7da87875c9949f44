import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { useServices } from '@/features/app-state/services';
import { areaHref } from '@/features/area/area-href';
import type { DistrictResult } from '@/features/sales/results';
import { openFromMap } from '@/features/shell/navigation';
import type { LatLng } from '@/geography/types';
import { cameraOpening, type Pin } from './pins';
import { useCameraStore } from './use-camera-store';

const openDistrict = ({ district }: DistrictResult) =>
  openFromMap(areaHref(district.municipalityCode, district.name));

export function useMapPresses(districts: readonly DistrictResult[]) {
  const { geography } = useServices();
  const { viewport, moveTo } = useCameraStore((state) => state);

  function onPinPress(pin: Pin) {
    if (pin.members.length === 1) return openDistrict(pin.members[0]!);
    const camera = cameraOpening(pin, viewport);
    if (camera) return void moveTo(camera);
    const keys = pin.members.map(({ district }) => district.key).join(',');
    openFromMap({ pathname: '/districts', params: { keys } });
  }

  async function onGroundPress(point: LatLng) {
    const shaded = districts.find(
      ({ district: { outline } }) => outline && booleanPointInPolygon([point.lng, point.lat], outline),
    );
    if (shaded) return openDistrict(shaded);
    const municipality = await geography.municipalityAt(point).catch(() => null);
    if (municipality) openFromMap(areaHref(municipality.code));
  }

  return { onPinPress, onGroundPress };
}
