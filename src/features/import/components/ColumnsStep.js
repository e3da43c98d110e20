import {
  AppText,
  IconTile,
  ListRow,
  PickerSheet,
  RowGroup,
  ScreenScroll,
  Section,
  useSheet,
} from '../../../components';
import { isAboutColumns } from '../lib/questions';
import { QuestionCard } from './QuestionCard';

function describeSource({ defaultValue }, column) {
  if (column) return column.sample ? `${column.header} · ${column.sample}` : `${column.header} · empty`;
  return defaultValue ? `No column · every row gets “${defaultValue}”` : 'No column';
}

/** `flow` is the result of `useImport`. */
export function ColumnsStep({ flow }) {
  const { columns, fields, questions, sheetName } = flow.result;
  const picker = useSheet();
  const usedIndexes = Object.values(flow.mapping);
  const ignoredHeaders = columns
    .filter(({ index, sample }) => sample && !usedIndexes.includes(index))
    .map(({ header }) => header);

  function renderField(field) {
    const column = columns[flow.mapping[field.name]];
    return (
      <ListRow
        key={field.name}
        title={field.label}
        subtitle={describeSource(field, column)}
        leading={column ? <IconTile icon="checkmark" tone="success" /> : <IconTile icon="remove" />}
        hasChevron
        onPress={() => picker.open(field)}
      />
    );
  }

  return (
    <ScreenScroll>
      <RowGroup>
        <ListRow
          title={flow.file.name}
          subtitle={sheetName ? `Sheet “${sheetName}” · tap to change the file` : 'Tap to change the file'}
          leading={<IconTile icon="document-text" tone="info" />}
          hasChevron
          onPress={flow.pickFile}
        />
      </RowGroup>
      {questions.filter(isAboutColumns).map((question) => (
        <QuestionCard key={question.parameter} question={question} onAnswer={flow.answerQuestion} />
      ))}
      <Section title="Check the columns">
        <RowGroup>{fields.map(renderField)}</RowGroup>
      </Section>
      {ignoredHeaders.length > 0 && (
        <AppText variant="caption" isSecondary style={{ paddingHorizontal: 4 }}>
          Not imported: {ignoredHeaders.join(', ')}
        </AppText>
      )}
      <PickerSheet
        {...picker.props}
        title={`Column for “${picker.value?.label}”`}
        options={[
          { value: null, label: 'No column' },
          ...columns.map(({ index, header, sample }) => ({
            value: index,
            label: header,
            caption: sample || 'Empty',
          })),
        ]}
        value={flow.mapping[picker.value?.name]}
        onChange={(columnIndex) => flow.assignColumn(picker.value.name, columnIndex)}
      />
    </ScreenScroll>
  );
}
