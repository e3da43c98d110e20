import { useState } from 'react';

import { Screen, StateView, TopTabs, useSheet } from '../../components';
import {
  DateRangeSheet,
  getDefaultRange,
  HoursReport,
  LeaveReport,
  PointsReport,
  ProjectsReport,
  StockReport,
  TeamReport,
} from '../../features/report';
import { useSession, useToday } from '../../runtime';

const TABS = [
  { value: 'hours', label: 'Hours', module: 'attendance', Component: HoursReport },
  { value: 'projects', label: 'Projects', module: 'projects', Component: ProjectsReport },
  { value: 'team', label: 'Team', module: 'attendance', Component: TeamReport },
  { value: 'leave', label: 'Leave', module: 'leave', Component: LeaveReport },
  { value: 'stock', label: 'Stock', module: 'inventory', Component: StockReport },
  { value: 'points', label: 'Points', module: 'gamification', Component: PointsReport },
];

/** All tabs share one date range. */
export function ReportsScreen({ navigation, route }) {
  const { hasModule } = useSession();
  const [range, setRange] = useState(getDefaultRange(useToday()));
  const rangeSheet = useSheet();
  const tabs = TABS.filter((tab) => hasModule(tab.module));
  if (tabs.length === 0) {
    return (
      <Screen title="Reports">
        <StateView
          icon="bar-chart"
          title="Nothing to report on"
          text="Reports appear when an admin switches on attendance, projects, leave, stock or points."
        />
      </Screen>
    );
  }

  const { value, Component } = tabs.find((tab) => tab.value === route.params?.tab) ?? tabs[0];
  const header = <TopTabs options={tabs} value={value} onChange={(tab) => navigation.setParams({ tab })} />;
  return (
    <>
      <Component
        screenProps={{ title: 'Reports', header }}
        range={range}
        onRangePress={() => rangeSheet.open()}
      />
      <DateRangeSheet key={rangeSheet.key} {...rangeSheet.props} range={range} onChange={setRange} />
    </>
  );
}
