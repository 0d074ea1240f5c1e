import type { ReactElement } from 'react';
import type { CameraPermissionState } from '../../../src/services/AppServices';
import type { PhoneHandle } from '../PhoneHandle';
import { Card } from './Card';
import type { Display } from './PhoneFrame';
import { SegmentedField } from './SegmentedControl';

type CameraSource = 'drawn' | 'webcam' | 'none';

interface Props {
  phone: PhoneHandle;
  display: Display;
  onDisplayChange(display: Display): void;
}

/** Changing the camera, its permission or the language restarts the app, as it does on iOS. */
export function PhoneCard({ phone, display, onDisplayChange }: Props): ReactElement {
  const { camera, system } = phone.services;
  const deviceSource = phone.usesWebcam ? 'webcam' : 'drawn';

  function setCameraSource(source: CameraSource): void {
    camera.hasDevice = source !== 'none';
    phone.usesWebcam = source === 'webcam';
    phone.restartApp();
  }

  function setPermission(permission: CameraPermissionState): void {
    camera.permission = permission;
    phone.restartApp();
  }

  function setLocale(locale: string): void {
    system.locale = locale;
    phone.restartApp();
  }

  return (
    <Card icon="cellphone" title="Phone">
      <SegmentedField<CameraSource>
        label="Camera"
        options={[
          ['drawn', 'Drawn'],
          ['webcam', 'Webcam'],
          ['none', 'None'],
        ]}
        value={camera.hasDevice ? deviceSource : 'none'}
        onChange={setCameraSource}
      />
      <SegmentedField<CameraPermissionState>
        label="Permission"
        options={[
          ['granted', 'Granted'],
          ['denied', 'Denied'],
        ]}
        value={camera.permission}
        onChange={setPermission}
      />
      <SegmentedField
        label="Language"
        options={[
          ['en-GB', 'English'],
          ['el-GR', 'Ελληνικά'],
        ]}
        value={system.locale}
        onChange={setLocale}
      />
      <SegmentedField<Display['colorScheme']>
        label="Appearance"
        options={[
          ['light', 'Light'],
          ['dark', 'Dark'],
        ]}
        value={display.colorScheme}
        onChange={colorScheme => onDisplayChange({ ...display, colorScheme })}
      />
      <SegmentedField<Display['size']>
        label="Size"
        options={[
          ['small', 'Small'],
          ['medium', 'Medium'],
          ['large', 'Large'],
        ]}
        value={display.size}
        onChange={size => onDisplayChange({ ...display, size })}
      />
    </Card>
  );
}
