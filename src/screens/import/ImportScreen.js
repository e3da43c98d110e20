import { Screen } from '../../components';
import {
  ColumnsStep,
  FileStep,
  IMPORT_KINDS,
  ImportActions,
  ImportSteps,
  PreviewStep,
  ResultStep,
  UploadProgress,
  useImport,
} from '../../features/import';

export function ImportScreen({ navigation, route }) {
  const { kind } = route.params;
  const { noun } = IMPORT_KINDS[kind];
  const flow = useImport(kind);

  const contentByStep = {
    file: <FileStep kind={kind} />,
    columns: <ColumnsStep flow={flow} />,
    preview: <PreviewStep flow={flow} noun={noun} />,
    result: <ResultStep result={flow.result} noun={noun} />,
  };
  return (
    <Screen
      title={`Import ${kind}`}
      kind="close"
      header={<ImportSteps step={flow.step} />}
      footer={!flow.upload && <ImportActions flow={flow} noun={noun} onDone={() => navigation.goBack()} />}
    >
      {flow.upload ? <UploadProgress upload={flow.upload} /> : contentByStep[flow.step]}
    </Screen>
  );
}
