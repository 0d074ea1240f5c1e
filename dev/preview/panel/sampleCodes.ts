import type { SampleGroup } from '../../platform/samples/groups';
import type { DeliveryStatus, SimulatedNote } from '../../platform/simulator/model';
import { isPartiallyDelivered } from '../../platform/simulator/transitions';
import type { PhoneHandle } from '../PhoneHandle';

type Tone = 'grey' | 'blue' | 'teal' | 'amber' | 'violet' | 'green' | 'red';

interface Badge {
  label: string;
  tone: Tone;
}

export interface SampleCode {
  title: string;
  caption: string;
  /** The content of the QR code. */
  text: string;
  badge: Badge;
}

const STATUS_BADGES: Record<DeliveryStatus, Badge> = {
  Registered: { label: 'Issued', tone: 'grey' },
  InTransit: { label: 'In transit', tone: 'blue' },
  DeliveredByCarrier: { label: 'Delivered', tone: 'teal' },
  FailedDelivery: { label: 'Failed', tone: 'amber' },
  InTransitReturn: { label: 'Returning', tone: 'violet' },
  Completed: { label: 'Completed', tone: 'green' },
  Rejected: { label: 'Rejected', tone: 'red' },
  Cancelled: { label: 'Cancelled', tone: 'red' },
  UnderInspection: { label: 'Unknown', tone: 'grey' },
};

function getNoteBadge(note: SimulatedNote): Badge {
  if (!note.isDeliveryNote) {
    return { label: 'Invoice', tone: 'grey' };
  }
  return isPartiallyDelivered(note)
    ? { label: 'Partial', tone: 'amber' }
    : STATUS_BADGES[note.status];
}

function describeNote(note: SimulatedNote, title: string, caption?: string): SampleCode {
  return {
    title,
    caption: caption ?? `${note.series} ${note.serialNumber}`,
    text: note.printedUrl,
    badge: getNoteBadge(note),
  };
}

function describeGroup(group: SampleGroup, title: string, caption: string): SampleCode {
  const issuedCount = group.notes.filter(note => note.status === 'Registered').length;
  const label = `${issuedCount} to start`;
  return { title, caption, text: group.qrUrl, badge: { label, tone: 'grey' } };
}

function describeText(text: string, title: string, caption: string): SampleCode {
  return { title, caption, text, badge: { label: 'Text', tone: 'grey' } };
}

/** The sample codes by category, with their current status at the simulator. */
export function getSampleCodes({ notes, groups }: PhoneHandle) {
  return {
    Statuses: [
      describeNote(notes.issued, 'Ready to load'),
      describeNote(notes.inTransit, 'In the van'),
      describeNote(notes.delivered, 'Awaiting receipt'),
      describeNote(notes.received, 'Received'),
      describeNote(notes.partiallyDelivered, 'One pallet short'),
      describeNote(notes.deliveryFailed, 'Nobody there'),
      describeNote(notes.rejected, 'Damaged goods'),
      describeNote(notes.returning, 'On the way back'),
      describeNote(notes.returned, 'Back at the issuer'),
      describeNote(notes.completed, 'No receipt needed'),
      describeNote(notes.cancelled, 'Cancelled order'),
    ],
    Roles: [
      describeNote(notes.namedHaulier, 'Named haulier', 'Scan as Aigaio Transport'),
      describeNote(notes.unnamedHaulier, 'Unnamed haulier', 'Scan as Aigaio Transport'),
      describeNote(notes.handover, 'Handover', 'Scan as Aigaio Transport'),
      describeNote(notes.recipientCollects, 'Recipient collects', 'Scan as Marina Market'),
      describeNote(notes.nonObligated, 'Consumer', 'Delivery completes it'),
      describeNote(notes.vanSales, 'Van sales', 'Type 9.2'),
      describeNote(notes.reverse, 'Reverse note', 'Returnable in transit'),
      describeNote(notes.incoming, 'From a supplier', 'Kritiki Gi Foods receives'),
      describeNote(notes.otherCompanies, 'Not your note', 'No login is a party'),
    ],
    Links: [
      describeNote(notes.providerXml, 'Provider with XML', 'Impact'),
      describeNote(notes.providerHtml, 'Provider, page only', 'Entersoft'),
      describeNote(notes.providerDown, 'Provider is down', 'iView'),
      describeNote(notes.unlistedProvider, 'Unlisted provider', 'Only AADE is asked'),
      describeNote(notes.ordinaryInvoice, 'Ordinary invoice', 'Not a delivery note'),
      describeText(notes.delivered.mark, 'Bare MARK', 'For Paste link'),
      describeText('https://menu.example/taverna', 'Restaurant menu', 'An unrelated link'),
    ],
    Groups: [
      describeGroup(groups.mixed, 'Morning load', '1 of 4 is delivered'),
      describeGroup(groups.inTransit, 'Ready to deliver', 'In the issuer’s van'),
      describeGroup(groups.unnamedHaulier, 'Hidden notes', 'Scan as Aigaio Transport'),
      describeGroup(groups.largest, 'Full truck', 'The largest group'),
      describeGroup(groups.oversized, 'Too many notes', 'Over the limit of 50'),
      describeGroup(groups.empty, 'Empty group', 'It lists no notes'),
      describeGroup(groups.expired, 'Expired group', 'AADE refuses it'),
    ],
    Extremes: [
      describeNote(notes.longNames, 'Long names', 'Greek legal names'),
      describeNote(notes.manyLines, '200 lines'),
      describeNote(notes.manyEvents, '30 events'),
      describeNote(notes.unknownStatus, 'Unknown status', 'From a newer API'),
      describeNote(notes.contentPending, 'Just issued', 'Goods appear after 2 min'),
    ],
  };
}

export type CodeCategory = keyof ReturnType<typeof getSampleCodes>;
