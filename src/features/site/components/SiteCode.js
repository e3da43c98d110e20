import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useServices } from '../../../runtime';
import { useTheme } from '../../../theme';
import { createPayload } from '../lib/payload';

/** The QR code of one timeslot, computed on the device. The previous code stays until it is ready. */
export const SiteCode = memo(function SiteCode({ id, qrSecret, timeslot, size }) {
  const { colorInk, colorWhite } = useTheme();
  const { digestSha256 } = useServices().crypto;
  const [payload, setPayload] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    createPayload(digestSha256, { id, qrSecret }, timeslot).then((text) => isCurrent && setPayload(text));
    return () => {
      isCurrent = false;
    };
  }, [digestSha256, id, qrSecret, timeslot]);

  return (
    <View style={{ width: size, height: size }}>
      {payload && (
        <View accessible role="img" aria-label="Site code">
          <QRCode value={payload} size={size} color={colorInk} backgroundColor={colorWhite} />
        </View>
      )}
    </View>
  );
});
