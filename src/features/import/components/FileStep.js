import { showErrorToast, StateView } from '../../../components';
import { useServices } from '../../../runtime';
import { IMPORT_KINDS } from '../lib/kinds';

export function FileStep({ kind }) {
  const { sharing } = useServices();
  const { icon, sources, example } = IMPORT_KINDS[kind];
  const shareExample = () =>
    sharing
      .shareFile({
        name: `${kind}-example.csv`,
        mimeType: 'text/csv',
        content: `\uFEFF${example.join('\r\n')}\r\n`,
      })
      .catch(showErrorToast);
  return (
    <StateView
      icon={icon}
      title={`Bring in your ${kind}`}
      text={`Choose ${sources}, as CSV or Excel. You see a preview before anything is saved.`}
      secondaryAction={{ label: 'Get an example file', icon: 'share-outline', onPress: shareExample }}
    />
  );
}
