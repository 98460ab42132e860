import type { X509Certificate } from 'node:crypto';

interface DerElement {
  tag: number;
  contents: Buffer;
}

/** The tag of `extensions [3]` in a TBSCertificate (RFC 5280, section 4.1). */
const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH_FLAG = 0x80;

function parseDerElements(bytes: Buffer): DerElement[] {
  const elements: DerElement[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const lengthByte = bytes[offset + 1];
    const lengthSize = Math.max(0, lengthByte - LONG_LENGTH_FLAG);
    const length = lengthSize > 0 ? bytes.readUIntBE(offset + 2, lengthSize) : lengthByte;
    const start = offset + 2 + lengthSize;
    elements.push({ tag: bytes[offset], contents: bytes.subarray(start, start + length) });
    offset = start + length;
  }
  return elements;
}

function getFirstContents(bytes: Buffer): Buffer {
  return parseDerElements(bytes)[0].contents;
}

/** Returns each extension's DER-encoded OID in hex. X509Certificate does not list extensions. */
export function getExtensionOids(certificate: X509Certificate): string[] {
  const tbsCertificate = getFirstContents(getFirstContents(certificate.raw));
  const extensions = parseDerElements(tbsCertificate).find(({ tag }) => tag === EXTENSIONS_TAG);
  if (!extensions) return [];
  return parseDerElements(getFirstContents(extensions.contents)).map(({ contents }) =>
    getFirstContents(contents).toString('hex'),
  );
}
