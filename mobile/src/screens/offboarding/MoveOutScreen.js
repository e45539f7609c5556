import { Button } from '../../components/Button';
import { ItemRow } from '../../components/ItemRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { PersonAvatar } from '../../components/PersonAvatar';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { QueryContent } from '../../components/states/QueryContent';
import { describeHolder } from '../../features/keycards/keyCardLabels';
import { listAccessEffects, listRecordEffects } from '../../features/offboarding/moveOutEffects';
import { offboardingApi, useMoveOutUserMutation } from '../../features/offboarding/offboardingApi';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCloseScreen } from '../../hooks/useCloseScreen';

function EffectRows({ effects, tone }) {
  return (
    <RowGroup>
      {effects.map((effect) => (
        <ItemRow key={effect.title} tone={tone} isExpanded {...effect} />
      ))}
    </RowGroup>
  );
}

function MoveOutPreview({ preview, onRefresh }) {
  const { user } = preview;
  const recordEffects = listRecordEffects(preview, useBuilding().currency);
  return (
    <ScrollContent onRefresh={onRefresh}>
      <RowGroup>
        <ItemRow leading={<PersonAvatar person={user} />} title={user.name} subtitle={describeHolder(user)} />
      </RowGroup>
      <SectionHeading title="What happens right away" />
      <EffectRows effects={listAccessEffects(preview)} tone="danger" />
      {recordEffects.length > 0 ? (
        <EffectRows effects={recordEffects} />
      ) : (
        <Notice tone="success" message="There are no passes, bookings, RSVPs or listings to cancel." />
      )}
    </ScrollContent>
  );
}

function MoveOutButton({ user }) {
  const closeScreen = useCloseScreen();
  const [moveOutUser] = useMoveOutUserMutation();
  const [runMoveOut, isMovingOut] = useAction(() => moveOutUser(user.id).unwrap().then(closeScreen), {
    successMessage: `${user.name} has moved out`,
    confirmation: {
      title: `Move ${user.name} out?`,
      message: 'They lose access now. What is cancelled cannot be brought back.',
      confirmLabel: 'Yes, move out',
      isDestructive: true,
    },
  });
  return <Button label="Move out" variant="danger" isBusy={isMovingOut} onPress={runMoveOut} />;
}

export function MoveOutScreen({ route }) {
  const query = useCachedQuery(offboardingApi.endpoints.getMoveOutPreview, route.params.id);
  return (
    <Screen
      title="Review move-out"
      offlineHint="Reconnect to move someone out"
      footer={query.data && <MoveOutButton user={query.data.user} />}
    >
      <QueryContent query={query} layout="rows">
        {(preview) => <MoveOutPreview preview={preview} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
