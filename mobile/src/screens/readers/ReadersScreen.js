import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { readerApi } from '../../features/readers/readerApi';
import { ReaderArtwork } from '../../features/readers/ReaderArtwork';
import { ReaderTile } from '../../features/readers/ReaderTile';
import { useCachedList } from '../../hooks/useCachedQuery';

function renderReader(reader) {
  return <ReaderTile key={reader.id} reader={reader} />;
}

export function ReadersScreen({ navigation }) {
  const list = useCachedList(readerApi.endpoints.listReaders);
  const addAction = { label: 'Add reader', icon: 'plus', onPress: () => navigation.navigate('ReaderForm') };
  const hasReaders = list.items?.length > 0;

  return (
    <Screen
      title="Door readers"
      headerAction={<TextButton label="Access log" onPress={() => navigation.navigate('AccessLog')} />}
      footer={hasReaders && <Button {...addAction} />}
    >
      <PagedList
        list={list}
        layout="grid"
        renderItem={renderReader}
        header={
          hasReaders && (
            <Notice
              tone="primary"
              icon="key-outline"
              message="Every active key card opens every door here."
            />
          )
        }
        empty={{
          artwork: <ReaderArtwork />,
          title: 'No readers yet',
          hint: 'Add one for each door that key cards open.',
          action: addAction,
        }}
      />
    </Screen>
  );
}
