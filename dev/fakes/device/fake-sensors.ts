import { toRadians } from '../../../app/src/domain/geometry/angles';
import type { Coordinates } from '../../../app/src/domain/location/coordinates';
import type { CompassSample } from '../../../app/src/domain/qibla/heading';
import type {
  Compass,
  Geolocation,
  PositionError,
  PositionResult,
} from '../../../app/src/services/device-services';
import { ListenerSet } from '../listener-set';

export class FakeGeolocation implements Geolocation {
  position: Coordinates = { latitude: 30.0561, longitude: 31.2394 };
  error: PositionError | null = null;
  permissionRequestCount = 0;

  async getPosition({ canRequestPermission }: { canRequestPermission: boolean }): Promise<PositionResult> {
    if (canRequestPermission) this.permissionRequestCount++;
    return this.error ? { error: this.error } : { position: this.position };
  }
}

/** A phone that lies flat with its top edge toward `magneticHeading`. */
export class FakeCompass implements Compass {
  reportsDisplayRotation = true;
  hasSensor = true;
  magneticHeading = 107;
  intensityMicrotesla = 45;
  readonly samples = new ListenerSet<CompassSample>();

  async isAvailable(): Promise<boolean> {
    return this.hasSensor;
  }

  subscribe(listener: (sample: CompassSample) => void): () => void {
    const unsubscribe = this.samples.subscribe(listener);
    this.setHeading(this.magneticHeading);
    return unsubscribe;
  }

  setHeading(magneticHeading: number): void {
    this.magneticHeading = magneticHeading;
    const component = this.intensityMicrotesla * Math.SQRT1_2;
    const angle = toRadians(magneticHeading);
    this.samples.notifyListeners({
      magneticField: { x: -component * Math.sin(angle), y: component * Math.cos(angle), z: -component },
      up: { x: 0, y: 0, z: 1 },
      displayRotationDegrees: 0,
    });
  }
}
