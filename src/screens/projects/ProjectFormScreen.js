import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DateField, FormField, FormScreen, QueryContent, Screen } from '../../components';
import { CustomerField, useCustomer } from '../../features/customer';
import { ProjectStatusField, useProject, useProjectActions } from '../../features/project';
import { getDecimalRules, NAME_RULES, requireValue } from '../../lib/fieldRules';
import { parseDecimal } from '../../lib/numbers';
import { useSession, useToday } from '../../runtime';

const BUDGET_SCALE = 2;
const BUDGET_RULES = getDecimalRules(BUDGET_SCALE);
const PROJECT_NAME_RULES = requireValue('Give the project a name.', NAME_RULES);
const DEADLINE_RULES = {
  validate: (deadline, { startDate }) =>
    !deadline || !startDate || deadline >= startDate || 'The deadline can’t be before the start date.',
};

function ProjectForm({ initialProject, navigation }) {
  const { company, hasModule } = useSession();
  const { createProject, updateProject } = useProjectActions();
  // Changes are measured against the project as the form first showed it, so a poll never adds to them.
  const [project] = useState(initialProject);
  const isNew = !project.id;
  const form = useForm({
    defaultValues: {
      name: project.name ?? '',
      customerId: project.customerId ?? null,
      status: project.status,
      startDate: project.startDate,
      deadline: project.deadline ?? null,
      budget: project.budget ?? '',
    },
  });
  const [customerId, startDate] = useWatch({ control: form.control, name: ['customerId', 'startDate'] });
  const customer = useCustomer(hasModule('crm') ? customerId : null).data;

  function handleSubmit(formValues) {
    const values = {
      ...formValues,
      name: formValues.name.trim(),
      budget: parseDecimal(formValues.budget, BUDGET_SCALE),
    };
    const customerName = customer?.name ?? (customerId === project.customerId ? project.customerName : null);
    return isNew ? createProject(values, customerName) : updateProject(project, values, customerName);
  }

  return (
    <FormScreen
      title={isNew ? 'New project' : 'Edit project'}
      form={form}
      submitLabel={isNew ? 'Create project' : 'Save changes'}
      onSubmit={handleSubmit}
      onSaved={isNew ? ({ id }) => navigation.replace('ProjectDetail', { id }) : undefined}
    >
      <FormField form={form} name="name" rules={PROJECT_NAME_RULES} label="Name" autoCapitalize="words" />
      {hasModule('crm') && (
        <FormField form={form} name="customerId" as={CustomerField} isOptional noneLabel="No customer" />
      )}
      <FormField form={form} name="status" as={ProjectStatusField} />
      <FormField form={form} name="startDate" as={DateField} label="Start date" isOptional />
      <FormField
        form={form}
        name="deadline"
        rules={DEADLINE_RULES}
        as={DateField}
        label="Deadline"
        icon="flag-outline"
        minDate={startDate ?? undefined}
        isOptional
      />
      <FormField
        form={form}
        name="budget"
        rules={BUDGET_RULES}
        kind="decimal"
        icon="wallet-outline"
        label={`Budget in ${company.currency}`}
        hint="Only managers and admins see it."
        isOptional
      />
    </FormScreen>
  );
}

export function ProjectFormScreen({ navigation, route }) {
  const { id, customerId } = route.params ?? {};
  const today = useToday();
  const query = useProject(id);
  const project = id ? query.data : { customerId, status: 'active', startDate: today };
  if (project) return <ProjectForm initialProject={project} navigation={navigation} />;
  return (
    <Screen title="Edit project" kind="close" query={query} subject="this project">
      <QueryContent query={query} placeholderShape="rows" />
    </Screen>
  );
}
