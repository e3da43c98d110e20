import { useCallback } from 'react';

import { IconTile, ListRow, RecordList, RowGroup, Section } from '../../../components';
import { useIsOnline } from '../../../offline';
import { useSession, useToday } from '../../../runtime';
import { useMemberNames } from '../../member';
import { useProjectsById } from '../../project';
import { MaterialSummary } from './MaterialSummary';
import { MovementRow } from './MovementRow';

function NoteCard({ icon, ...textProps }) {
  return (
    <RowGroup>
      <ListRow leading={<IconTile icon={icon} />} {...textProps} />
    </RowGroup>
  );
}

/** The material's summary above its `movements`, a `useMovements` result. */
export function MovementHistory({ material, movements, onCorrect, onCount }) {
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

  // Without the server's answer, the list holds at most the entries that were made on this phone.
  const isIncomplete = !movements.data && !isOnline;
  return (
    <RecordList
      list={movements}
      items={movements.items ?? (isIncomplete ? [] : undefined)}
      layout="rows"
      dividerInset={null}
      renderItem={renderMovement}
      ListHeaderComponentStyle={{ marginBottom: -12 }}
      header={
        <>
          <MaterialSummary material={material} />
          <Section title="History" linkLabel={canManage ? 'Count stock' : undefined} onLinkPress={onCount} />
        </>
      }
      empty={
        isIncomplete ? undefined : (
          <NoteCard
            icon="swap-vertical"
            title="No movements yet"
            subtitle="Deliveries and usage will show here."
          />
        )
      }
      footer={
        isIncomplete && (
          <NoteCard
            icon="cloud-offline"
            title="Earlier entries need signal"
            subtitle="You can still log usage."
          />
        )
      }
    />
  );
}
