/**
 * Prints, as JSON, what the production parsers read from a saved AADE response or a scanned text.
 *
 *   npm run -s decode -- FILE
 *   npm run -s decode -- --code TEXT
 */
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { FailureError } from '../../src/domain/failure';
import { parseScannedCode, type ScannedCode } from '../../src/domain/links/parseScannedCode';
import { parseDeclarationResponse } from '../../src/services/platform/myData/parseDeclarationResponse';
import { parseDocumentResponse } from '../../src/services/platform/myData/parseDocumentResponse';
import {
  GROUP_ROOT_NAME,
  parseGroupResponse,
} from '../../src/services/platform/myData/parseGroupResponse';
import {
  parseStatusResponse,
  STATUS_ROOT_NAMES,
} from '../../src/services/platform/myData/parseStatusResponse';
import { parseResponseRoot } from '../../src/services/platform/myData/responseRoot';
import { checkResponseSize, MAX_RESPONSE_SIZE } from '../../src/services/platform/sendRequest';
import { findChild } from '../../src/services/xml/XmlElement';

const USAGE = 'Usage: npm run -s decode -- FILE\n       npm run -s decode -- --code TEXT';

function decodeCode(text: string): ScannedCode {
  const code = parseScannedCode(text, 'production');
  const isTestLink = code.kind === 'invalid' && code.cause === 'otherEnvironment';
  return isTestLink ? parseScannedCode(text, 'test') : code;
}

function decodeResponse(body: string): object {
  const root = parseResponseRoot(body);
  if (STATUS_ROOT_NAMES.includes(root.name)) {
    const { mark, status, statusText, movements } = parseStatusResponse(root);
    return { mark, status, statusText: status === 'unknown' ? statusText : undefined, movements };
  }
  if (root.name === GROUP_ROOT_NAME) {
    return { qrUrls: parseGroupResponse(root) };
  }
  if (root.name === 'ResponseDoc' && findChild(root, 'response')) {
    return parseDeclarationResponse(root);
  }
  const { notes } = parseDocumentResponse(root);
  return { notes: notes.map(({ content, state }) => ({ ...content, status: state?.status })) };
}

function readResponseFile(file: string): string {
  // npm runs a script in the project's root directory, and INIT_CWD is the caller's.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  checkResponseSize(statSync(path).size);
  return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
}

function describeError(error: unknown): string {
  if (!(error instanceof FailureError)) {
    return error instanceof Error ? error.message : String(error);
  }
  const { failure } = error;
  switch (failure.kind) {
    case 'refused':
    case 'platformError':
      return `AADE error ${failure.code ?? 'without a code'}: ${failure.message}`;
    case 'invalidResponse':
      return `Unreadable response: ${failure.detail}`;
    case 'responseTooLarge':
      return `The response is too large: the limit is ${MAX_RESPONSE_SIZE / 2 ** 20} MB`;
    default:
      return error.message;
  }
}

function decodeArguments([first, second, ...rest]: string[]): object {
  if (first === '--code' && second !== undefined && rest.length === 0) {
    return decodeCode(second);
  }
  if (first !== undefined && !first.startsWith('--') && second === undefined) {
    return decodeResponse(readResponseFile(first));
  }
  throw new Error(USAGE);
}

try {
  console.log(JSON.stringify(decodeArguments(process.argv.slice(2)), null, 2));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
