import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import {
  AppText,
  ConfirmSheet,
  IconTile,
  InlineBanner,
  RowGroup,
  Screen,
  ScreenScroll,
  showErrorToast,
  ToggleRow,
  useSheet,
} from '../../components';
import { MODULES, useUpdateCompany } from '../../features/company';
import { useSession } from '../../runtime';

export function ModulesTab({ screenProps }) {
  const { company, hasModule } = useSession();
  const updateCompany = useUpdateCompany();
  const confirmation = useSheet();
  // A request carries the whole list, so the next switch waits until this one is saved.
  const [pendingModule, setPendingModule] = useState(null);

  async function switchOn(module) {
    setPendingModule(module);
    await updateCompany({ modules: [...company.modules, module.value] }).catch(showErrorToast);
    setPendingModule(null);
  }

  const switchOff = (module) =>
    updateCompany({ modules: company.modules.filter((value) => value !== module.value) });

  return (
    <Screen {...screenProps}>
      <ScreenScroll gap={10}>
        <AppText variant="caption" isSecondary style={{ paddingHorizontal: 4, paddingTop: 4 }}>
          Switching a module off hides it and keeps its data.
        </AppText>
        <RowGroup dividerInset={64}>
          {MODULES.map((module) => {
            const isOn = hasModule(module.value);
            return (
              <ToggleRow
                key={module.value}
                title={module.label}
                subtitle={isOn ? module.caption : 'Off · hidden for everyone'}
                leading={
                  module === pendingModule ? (
                    <ActivityIndicator size={24} aria-label="Saving" style={{ width: 36 }} />
                  ) : (
                    <IconTile icon={module.icon} tone={isOn ? module.tone : 'neutral'} size={36} />
                  )
                }
                isOn={isOn}
                disabled={pendingModule !== null}
                style={{ minHeight: 60 }}
                onChange={() => (isOn ? confirmation.open(module) : switchOn(module))}
              />
            );
          })}
        </RowGroup>
      </ScreenScroll>
      <ConfirmSheet
        {...confirmation.props}
        icon={confirmation.value?.icon}
        title={`Switch off ${confirmation.value?.label}?`}
        text="It disappears for everyone in the company. Nothing is deleted: switch it on again and all of it is back."
        confirmLabel="Switch off"
        onConfirm={() => switchOff(confirmation.value)}
      >
        {confirmation.value?.warning && <InlineBanner tone="warning" title={confirmation.value.warning} />}
      </ConfirmSheet>
    </Screen>
  );
}
