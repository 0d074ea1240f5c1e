import { PACKAGING, UNIT, type DocumentLine, type Packaging } from '../simulator/model';

export const HOTEL_GOODS: DocumentLine[] = [
  { description: 'Thyme honey, 950 g jar', quantity: 24, unit: UNIT.pieces },
  { description: 'Barley rusks, 600 g', quantity: 40, unit: UNIT.pieces },
  { description: 'Sheep yoghurt', quantity: 18, unit: UNIT.kg },
  { description: 'Fresh orange juice', quantity: 60, unit: UNIT.litres },
];

export const TAVERNA_GOODS: DocumentLine[] = [
  { description: 'Feta in brine', quantity: 16, unit: UNIT.kg },
  { description: 'Throumba olives', quantity: 7.5, unit: UNIT.kg },
  { description: 'Vidiano white wine', quantity: 40, unit: UNIT.litres },
];

export const DAIRY_GOODS: DocumentLine[] = [
  { description: 'Γραβιέρα Κρήτης ΠΟΠ 12μηνη', quantity: 46.8, unit: UNIT.kg },
  { description: 'Ξινομυζήθρα 500 γρ.', quantity: 36, unit: UNIT.pieces },
  { description: 'Γάλα κατσικίσιο', quantity: 120, unit: UNIT.litres },
];

export const PACKAGING_GOODS: DocumentLine[] = [
  { description: 'Δοχείο λευκοσιδήρου 5 λίτρων', quantity: 1200, unit: UNIT.pieces },
  { description: 'Φιλμ παλετοποίησης', quantity: 900, unit: UNIT.metres },
  { description: 'Έξοδα μεταφοράς' },
];

export function createPallets(quantity: number): Packaging[] {
  return [{ type: PACKAGING.pallet, quantity }];
}
