import { BusinessError } from '../BusinessError';
import type { SimulatedRequest } from '../classifyRequest';
import type { Company } from '../model';
import {
  createBusinessErrorResponse,
  createHttpErrorResponse,
  type SimulatedResponse,
} from '../responses';
import { handleDeclarationRequest } from './handleDeclarationRequest';
import { handleDocumentsRequest } from './handleDocumentsRequest';
import { handleGroupRequest } from './handleGroupRequest';
import { handleProviderRequest } from './handleProviderRequest';
import { handleStatusRequest } from './handleStatusRequest';
import type { ServerState } from './ServerState';

export function handleRequest(state: ServerState, request: SimulatedRequest): SimulatedResponse {
  if (request.call === 'provider') {
    return handleProviderRequest(state.registry, request);
  }

  const apiKey = request.headers['ocp-apim-subscription-key'];
  const caller = state.registry.companiesByUser.get(request.headers['aade-user-id'] ?? '');
  if (!caller || caller.apiKey !== apiKey) {
    const companies = Array.from(state.registry.companiesByUser.values());
    const isKeyOfAnotherUser = companies.some(company => company.apiKey === apiKey);
    return createHttpErrorResponse(isKeyOfAnotherUser ? 401 : 403);
  }

  return callEndpoint(state, caller, request);
}

function callEndpoint(
  state: ServerState,
  caller: Company,
  request: SimulatedRequest,
): SimulatedResponse {
  try {
    switch (request.call) {
      case 'status':
        return handleStatusRequest(state, caller, request);
      case 'declaration':
        return handleDeclarationRequest(state, caller, request);
      case 'documents':
        return handleDocumentsRequest(state, caller, request);
      case 'group':
        return handleGroupRequest(state, request);
      default:
        return createHttpErrorResponse(404);
    }
  } catch (error) {
    if (!(error instanceof BusinessError)) {
      throw error;
    }
    const { code, message } = error;
    const statusCode = code === 100 || code === 101 ? 'XMLSyntaxError' : 'ValidationError';
    return createBusinessErrorResponse({ code, message, statusCode });
  }
}
