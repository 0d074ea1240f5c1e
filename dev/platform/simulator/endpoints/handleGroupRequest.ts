import { BusinessError } from '../BusinessError';
import type { SimulatedRequest } from '../classifyRequest';
import type { SimulatedGroup } from '../model';
import { createXmlResponse, type SimulatedResponse } from '../responses';
import { SCHEMA_NAMESPACES, writeDocument, writeElement, writeField } from '../xml/elements';
import { formatTimestamp } from '../xml/lifecycleXml';
import type { ServerState } from './ServerState';

export function getActiveGroup(state: ServerState, groupId: string): SimulatedGroup {
  const group = state.registry.groupsById.get(groupId.toUpperCase());
  if (!group || group.expiresAt <= Date.now()) {
    throw new BusinessError(820);
  }
  return group;
}

export function handleGroupRequest(
  state: ServerState,
  request: SimulatedRequest,
): SimulatedResponse {
  const group = getActiveGroup(state, request.query.groupId ?? '');
  return createXmlResponse(
    writeDocument('RequestGroupQRDetailsResponse', SCHEMA_NAMESPACES, [
      writeField('groupId', group.groupId),
      writeElement(
        'qrUrls',
        group.memberUrls.map(url => writeField('qrUrl', url)),
      ),
      writeField('qrUrlsCount', group.memberUrls.length),
      writeField('groupQrCreatorVatNumber', group.creatorVat),
      writeField('createdAt', formatTimestamp(group.createdAt)),
      writeField('expiresAt', formatTimestamp(group.expiresAt)),
      writeField('statusCode', 'Success'),
    ]),
  );
}
