import { useCallback } from 'react';

import { IconTile, ListRow, RecordList, RowGroup, Section } from '../../../components';
import { useIsOnline } from '../../../offline';
import { useSession, useToday } from '../../../runtime';
import { useMemberNames } from '../../member';
import { useProjectsById } from '../../project';
import { MaterialSummary } from './MaterialSummary';
import { MovementRow } from './MovementRow';

/** The material's summary above its `movements`, a `useMovements` result. */
export function MovementHistory({ material, movements, onCorrect }) {
  const { member, canManage } = useSession();
  const today = useToday();
  const isOnline = useIsOnline();
  const getMemberName = useMemberNames();
  const projectsById = useProjectsById();
  const lastIndex = movements.items?.length - 1;
  const { unit } = material;

  const renderMovement = useCallback(
    (movement, index) => {
      const isOwnEntry = movement.source === 'log' && movement.memberId === member.id;
      const canCorrect = canManage ? movement.source !== 'count' : isOwnEntry;
      return (
        <MovementRow
          movement={movement}
          unit={unit}
          memberName={getMemberName(movement.memberId)}
          projectName={projectsById.get(movement.projectId)?.name}
          today={today}
          isFirst={index === 0}
          isLast={index === lastIndex}
          onCorrect={canCorrect ? onCorrect : undefined}
        />
      );
    },
    [canManage, getMemberName, lastIndex, member.id, onCorrect, projectsById, today, unit],
  );

  const isUnavailable = !movements.items && !isOnline;
  const emptyText = isUnavailable
    ? { title: 'History needs signal', subtitle: 'You can still log usage.' }
    : { title: 'No movements yet', subtitle: 'Deliveries and usage will show here.' };
  return (
    <RecordList
      list={movements}
      items={isUnavailable ? [] : movements.items}
      layout="rows"
      dividerInset={null}
      renderItem={renderMovement}
      ListHeaderComponentStyle={{ marginBottom: -12 }}
      header={
        <>
          <MaterialSummary material={material} />
          <Section title="History" />
        </>
      }
      empty={
        <RowGroup>
          <ListRow
            leading={<IconTile icon={isUnavailable ? 'cloud-offline' : 'swap-vertical'} />}
            {...emptyText}
          />
        </RowGroup>
      }
    />
  );
}
