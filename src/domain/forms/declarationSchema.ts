import Joi from 'joi';
import type { LocalDetails } from '../declaration';
import type { DeclarationRequest } from '../declarationRequest';
import { parseCount, parseQuantity } from '../input/quantity';
import { parseText } from '../input/text';
import { parseVat } from '../input/vat';
import { hasPlate, parseTrailerPlate, parseVehicleNumber } from '../input/vehicle';
import type { Action, Outcome, Package, TransportAction } from '../movement';
import { createField, createInputError } from './createField';
import type { DeclarationValues, MeasuredLine, PackageInput } from './declarationValues';

/** What a valid form yields. */
export interface DeclarationInput {
  request: DeclarationRequest;
  localDetails?: LocalDetails;
}

/** The values after their field schemas have parsed them. */
type ParsedValues = Omit<DeclarationValues, 'packages' | 'lineQuantities'> & {
  packages: Package[];
  lineQuantities: number[];
};

export function getMaxReasonLength(action: Action): number {
  return action === 'reject' ? 150 : 250;
}

function hasShortLine(values: DeclarationValues, lines: MeasuredLine[]): boolean {
  return lines.some((line, index) => {
    const result = parseQuantity(values.lineQuantities[index] ?? '', line.quantity);
    return 'error' in result || result.value < line.quantity;
  });
}

/** A partial delivery in which the lines are known and nothing is short is sent as full. */
export function getSentOutcome(values: DeclarationValues, lines: MeasuredLine[]): Outcome {
  if (values.outcome !== 'partial' || lines.length === 0 || hasShortLine(values, lines)) {
    return values.outcome;
  }
  const hasShortPackage = values.packages.some(({ count, declaredCount = 0 }) => {
    const result = parseCount(count);
    return 'error' in result || result.value < declaredCount;
  });
  return hasShortPackage ? 'partial' : 'full';
}

/** Validates `fields`, ignores the other values, and yields the result of `buildInput`. */
function createFormSchema(
  fields: Partial<Record<keyof DeclarationValues, Joi.Schema>>,
  buildInput: (values: ParsedValues) => DeclarationInput,
): Joi.Schema {
  return Joi.object(fields).unknown().custom(buildInput);
}

function createReasonFields(action: Action): { reason: Joi.Schema } {
  const reason = createField(text =>
    parseText(text, {
      maxLength: getMaxReasonLength(action),
      tooLongError: 'reasonTooLong',
      emptyError: action === 'return' ? undefined : 'reasonRequired',
    }),
  );
  return { reason };
}

function createPackageSchema({ kind, count, declaredCount }: PackageInput): Joi.Schema {
  const needsTitle = kind === 'other' && declaredCount === undefined && Number(count) > 0;
  return Joi.object({
    count: createField(parseCount),
    title: createField(text =>
      parseText(text, {
        maxLength: 150,
        tooLongError: 'packageTitleTooLong',
        emptyError: needsTitle ? 'packageTitleRequired' : undefined,
      }),
    ),
  }).unknown();
}

function createPackagesSchema(values: DeclarationValues): Joi.ArraySchema {
  return Joi.array().ordered(...values.packages.map(createPackageSchema));
}

/** AADE refuses a count of 0. */
function getSentPackages(packages: Package[]): Package[] {
  return packages
    .filter(({ count }) => count > 0)
    .map(({ kind, count, title }) => (title ? { kind, count, title } : { kind, count }));
}

function createTransportSchema(action: TransportAction, values: DeclarationValues): Joi.Schema {
  const { transportType } = values;
  const fields = {
    vehiclePlate: createField(text => parseVehicleNumber(text, transportType)),
    trailerPlate: createField(text => parseTrailerPlate(hasPlate(transportType) ? text : '')),
    carrierVat: createField(parseVat),
    packages: createPackagesSchema(values),
  };
  return createFormSchema(fields, ({ vehiclePlate, trailerPlate, carrierVat, packages }) => ({
    request: {
      action,
      vehiclePlate,
      transportType,
      trailerPlate: trailerPlate || undefined,
      carrierVat,
      packages: getSentPackages(packages),
    },
  }));
}

function createPartialDeliverySchema(values: DeclarationValues, lines: MeasuredLine[]): Joi.Schema {
  const fields = {
    lineQuantities: Joi.array().ordered(
      ...lines.map(line => createField(text => parseQuantity(text, line.quantity))),
    ),
    packages: createPackagesSchema(values).custom((packages: Package[], helpers) => {
      if (lines.length > 0 && !hasShortLine(values, lines)) {
        return createInputError(helpers, 'linesNotShort');
      }
      const isEmpty = getSentPackages(packages).length === 0;
      return isEmpty ? createInputError(helpers, 'packagesRequired') : packages;
    }),
  };
  return createFormSchema(fields, ({ isRecipientAbsent, packages, lineQuantities }) => ({
    request: {
      action: 'delivery',
      outcome: 'partial',
      isRecipientAbsent,
      packages: getSentPackages(packages),
    },
    localDetails:
      lines.length === 0
        ? undefined
        : {
            lines: lines.map((line, index) => ({
              ...line,
              deliveredQty: lineQuantities[index] ?? line.quantity,
            })),
          },
  }));
}

function createDeliverySchema(values: DeclarationValues, lines: MeasuredLine[]): Joi.Schema {
  switch (getSentOutcome(values, lines)) {
    case 'full':
      return createFormSchema({}, ({ isRecipientAbsent }) => ({
        request: { action: 'delivery', outcome: 'full', isRecipientAbsent, packages: [] },
      }));
    case 'partial':
      return createPartialDeliverySchema(values, lines);
    case 'failed':
      return createFormSchema(createReasonFields('delivery'), ({ reason }) => ({
        request: { action: 'delivery', outcome: 'failed', isRecipientAbsent: false, packages: [] },
        localDetails: { reason },
      }));
  }
}

/** The schema that turns `values` into a DeclarationInput. Its fields depend on the choices made. */
export function createDeclarationSchema(
  action: Action,
  values: DeclarationValues,
  lines: MeasuredLine[],
): Joi.Schema {
  switch (action) {
    case 'start':
    case 'transfer':
    case 'returnStart':
      return createTransportSchema(action, values);
    case 'delivery':
      return createDeliverySchema(values, lines);
    case 'receiptConfirm':
      return createFormSchema({}, () => ({ request: { action } }));
    case 'reject':
      return createFormSchema(createReasonFields(action), ({ reason }) => ({
        request: { action, reason },
      }));
    case 'return':
      return createFormSchema(createReasonFields(action), ({ reason }) => ({
        request: { action },
        localDetails: reason ? { reason } : undefined,
      }));
  }
}
