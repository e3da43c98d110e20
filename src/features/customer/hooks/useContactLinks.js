import { showToast } from '../../../components';
import { useServices } from '../../../runtime';
import { toEmailUrl, toPhoneUrl } from '../lib/links';

/** Hands a phone number or an e-mail address to the phone's own apps. */
export function useContactLinks() {
  const { linking } = useServices();
  const openUrl = (url, failureMessage) =>
    linking.openUrl(url).catch(() => showToast(failureMessage, { icon: 'alert-circle' }));
  return {
    callPhone: (phone) => openUrl(toPhoneUrl(phone), 'This device can’t make calls.'),
    writeEmail: (email) => openUrl(toEmailUrl(email), 'No e-mail app is set up on this device.'),
  };
}
