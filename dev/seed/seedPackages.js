import { subHours } from 'date-fns';

// `collector` is a person key, and `collectorName` is someone without an account.
const PACKAGES = [
  { recipient: 'maya', carrier: 'USPS', ageHours: 196.4, collectedAgeHours: 189.2, collector: 'maya' },
  { recipient: 'kenji', carrier: 'DHL', storageLocation: 'Shelf C', ageHours: 99.3 },
  { recipient: 'maya', carrier: 'FedEx', ageHours: 76.1, collectedAgeHours: 69.6, collector: 'maya' },
  {
    recipient: 'ruth',
    carrier: 'Pharmacy',
    ageHours: 28.2,
    collectedAgeHours: 5.4,
    collectorName: 'Miriam Abramson',
  },
  { recipient: 'elena', carrier: 'UPS', ageHours: 27.7, collectedAgeHours: 20.9, collector: 'marco' },
  { recipient: 'omar', carrier: 'FedEx', storageLocation: 'Shelf B', ageHours: 25.5 },
  { recipient: 'theo', carrier: 'Amazon', ageHours: 4.8, collectedAgeHours: 1.2, collector: 'theo' },
  { recipient: 'sam', carrier: 'Amazon', storageLocation: 'Shelf A', ageHours: 4.7 },
  { recipient: 'elena', carrier: 'Amazon', storageLocation: 'Shelf B', ageHours: 4.6 },
  { recipient: 'maya', carrier: 'UPS', storageLocation: 'Shelf C', ageHours: 2.3, illustration: 'parcel' },
  { recipient: 'priya', carrier: 'Farm box', storageLocation: 'Fridge', ageHours: 0.6 },
];

export async function seedPackages({ now, people, requestAs, setClock, uploadIllustration }) {
  for (const { recipient, carrier, storageLocation, illustration, ageHours, ...collection } of PACKAGES) {
    setClock(subHours(now, ageHours));
    const photoId = illustration && (await uploadIllustration('grace', illustration));
    const { unitId } = people[recipient];
    const parcel = await requestAs('grace', 'POST /packages', { unitId, carrier, storageLocation, photoId });

    if (collection.collectedAgeHours) {
      setClock(subHours(now, collection.collectedAgeHours));
      await requestAs('luis', `POST /packages/${parcel.id}/collect`, {
        collectorId: people[collection.collector]?.id,
        collectorName: collection.collectorName,
      });
    }
  }
}
