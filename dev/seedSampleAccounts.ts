import { createAppCore } from '../src/services/AppCore';
import type { AppServices } from '../src/services/AppServices';
import { loadContent } from '../src/services/notes/loadContent';
import { readNote } from '../src/services/notes/readNote';
import { updateDefaults } from '../src/services/storage/accountDefaults';
import { openStorage } from '../src/services/storage/openStorage';
import type { SamplePlatform } from './platform/createSamplePlatform';
import { seedAccount } from './seedAccount';

const MINUTE_MS = 60_000;

/** Gives an empty phone the three sample accounts. The issuer is active and has scanned a few notes. */
export async function seedSampleAccounts(
  services: AppServices,
  { companies, notes }: SamplePlatform,
): Promise<void> {
  const core = createAppCore(services);
  await openStorage(core);
  const issuer = await seedAccount(core, companies.issuer);
  const haulier = await seedAccount(core, companies.haulier);
  await seedAccount(core, companies.recipient);
  await core.accounts.activateAccount(issuer.id);

  await updateDefaults(core.store, issuer.id, () => ({
    recentVehicles: [
      { vehiclePlate: 'HKP4821', transportType: 'privateTruck' },
      { vehiclePlate: 'HKT3056', transportType: 'privateTruck' },
    ],
  }));
  await updateDefaults(core.store, haulier.id, () => ({
    recentVehicles: [{ vehiclePlate: 'XNE7710', transportType: 'publicTruck' }],
  }));

  const scans = [
    { note: notes.inTransit, ageInMinutes: 12 },
    { note: notes.received, ageInMinutes: 105 },
    { note: notes.rejected, ageInMinutes: 250 },
    { note: notes.deliveryFailed, ageInMinutes: 220 },
    { note: notes.returned, ageInMinutes: 1460 },
  ];
  for (const { note, ageInMinutes } of scans) {
    const locator = { url: note.printedUrl };
    await readNote(core, issuer, locator);
    await loadContent(core, issuer, note.mark);
    await core.notes.updateNote(issuer, locator, () => ({
      scannedAt: Date.now() - ageInMinutes * MINUTE_MS,
    }));
  }
  core.queryClient.clear();
}
