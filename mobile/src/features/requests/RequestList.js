import { useNavigation } from '@react-navigation/native';
import { FloatingButton } from '../../components/FloatingButton';
import { PagedList } from '../../components/lists/PagedList';
import { renderRequestCard } from './RequestCard';
import { ToolboxArtwork } from './ToolboxArtwork';

/** Renders a `useRequestList` list. `emptyTexts` is `{ title, hint }`. */
export function RequestList({ list, getSectionTitle, emptyTexts }) {
  const navigation = useNavigation();
  const createAction = { label: 'New request', onPress: () => navigation.navigate('RequestForm') };
  return (
    <>
      <PagedList
        list={list}
        layout="cards"
        renderItem={renderRequestCard}
        getSectionTitle={getSectionTitle}
        floatingAction={createAction}
        empty={{ ...emptyTexts, artwork: <ToolboxArtwork />, action: createAction }}
      />
      {/* A request can be queued while the server is unreachable. */}
      {!list.items && list.error && <FloatingButton {...createAction} />}
    </>
  );
}
