import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import {
  AppText,
  FormField,
  QueryContent,
  RowGroup,
  Screen,
  ScreenScroll,
  showToast,
  StateView,
  SubmitButton,
} from '../../components';
import {
  POINT_REASONS,
  POINT_VALUE_RULES,
  PointRuleField,
  usePointRules,
  useSavePointRules,
} from '../../features/gamification';
import { useSession } from '../../runtime';

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([field, value]) => [field, convert(value)]));

export function PointRulesScreen({ screenProps }) {
  const { hasModule } = useSession();
  const rules = usePointRules();
  const saveRules = useSavePointRules();
  const storedValues = useMemo(() => rules.data && mapValues(rules.data, String), [rules.data]);
  const form = useForm({ values: storedValues, resetOptions: { keepDirtyValues: true } });
  const { isDirty } = form.formState;

  async function handleSubmit(values) {
    const savedRules = await saveRules(mapValues(values, Number));
    form.reset(mapValues(savedRules, String), { keepDirtyValues: false });
    showToast('Points saved');
  }

  const reasons = Object.values(POINT_REASONS).filter((reason) => reason.requiredModules.every(hasModule));
  if (reasons.length === 0) {
    return (
      <Screen {...screenProps}>
        <StateView
          icon="trophy"
          title="Nothing earns points yet"
          text="Switch on Projects, or both Attendance and Resource planning."
        />
      </Screen>
    );
  }

  const saveButton = rules.data && (
    <SubmitButton form={form} onSubmit={handleSubmit} label="Save" isDisabled={!isDirty} />
  );
  return (
    <Screen {...screenProps} footer={saveButton} query={rules} subject="the points">
      <QueryContent query={rules} placeholderShape="rows">
        {() => (
          <ScreenScroll query={rules}>
            <AppText variant="caption" isSecondary style={{ paddingHorizontal: 4 }}>
              New values apply from now on. Points already earned stay as they are.
            </AppText>
            <RowGroup dividerInset={16}>
              {reasons.map((reason) => (
                <FormField
                  key={reason.ruleField}
                  form={form}
                  name={reason.ruleField}
                  rules={POINT_VALUE_RULES}
                  as={PointRuleField}
                  reason={reason}
                />
              ))}
            </RowGroup>
          </ScreenScroll>
        )}
      </QueryContent>
    </Screen>
  );
}
