// Creates and hashes sign-in codes, session tokens and tracking tokens.
import { hash, randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@cellhaul/domain';

const TOKEN_SIZE_BYTES = 24;

export function createToken() {
  return randomBytes(TOKEN_SIZE_BYTES).toString('hex');
}

export function createSignInCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function hashSecret(secret) {
  return hash('sha256', secret);
}
