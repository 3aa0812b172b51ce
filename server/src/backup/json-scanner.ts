import { MAX_BACKUP_DEPTH } from '@remembrance/api/backup';

const toByte = (character: string): number => character.charCodeAt(0);

const QUOTE = toByte('"');
const BACKSLASH = toByte('\\');
const SPACE = toByte(' ');

/** Returns a table that has 1 at the byte of each of `characters`. */
function createByteClass(characters: string): Uint8Array {
  return Uint8Array.from({ length: 256 }, (_, byte) =>
    Number(characters.includes(String.fromCharCode(byte))),
  );
}

const WHITESPACE = createByteClass(' \t\r\n');
const DIGIT = createByteClass('0123456789');
const HEX_DIGIT = createByteClass('0123456789abcdefABCDEF');
const ESCAPED_CHARACTER = createByteClass('"\\/bfnrt');
const EXPONENT = createByteClass('eE');
const SIGN = createByteClass('+-');

/**
 * Checks the grammar of RFC 8259 without building any value, so its time depends on the byte count alone.
 * JSON.parse takes seconds and gigabytes for 32 MiB of small values.
 */
export class JsonScanner {
  private index = 0;

  constructor(private readonly bytes: Buffer) {}

  /** Returns the JSON text of the member `name` of the top-level object. Throws a SyntaxError for other JSON. */
  findMemberText(name: string): string | undefined {
    const key = Buffer.from(JSON.stringify(name));
    let memberRange: [number, number] | undefined;
    this.expectToken('{');
    do {
      this.skipAll(WHITESPACE);
      const isMatch = key.every((byte, offset) => this.bytes[this.index + offset] === byte);
      this.skipKey();
      const startIndex = this.index;
      this.skipValue(1);
      if (isMatch) memberRange = [startIndex, this.index];
    } while (this.acceptToken(','));
    this.expectToken('}');
    this.skipAll(WHITESPACE);
    this.assertSyntax(this.index === this.bytes.length);
    return memberRange && this.bytes.toString('utf8', ...memberRange);
  }

  private skipValue(depth: number): void {
    if (this.acceptToken('"')) this.skipStringBody();
    else if (this.acceptCharacter('{')) this.skipContainerBody('}', depth + 1);
    else if (this.acceptCharacter('[')) this.skipContainerBody(']', depth + 1);
    else if (this.acceptCharacter('t')) this.expectText('rue');
    else if (this.acceptCharacter('f')) this.expectText('alse');
    else if (this.acceptCharacter('n')) this.expectText('ull');
    else this.skipNumber();
  }

  private skipContainerBody(closer: '}' | ']', depth: number): void {
    if (depth > MAX_BACKUP_DEPTH) throw new SyntaxError(`Nesting exceeds ${MAX_BACKUP_DEPTH} levels`);
    if (this.acceptToken(closer)) return;
    do {
      if (closer === '}') this.skipKey();
      this.skipValue(depth);
    } while (this.acceptToken(','));
    this.expectToken(closer);
  }

  private skipKey(): void {
    this.expectToken('"');
    this.skipStringBody();
    this.expectToken(':');
  }

  private skipStringBody(): void {
    for (let byte = this.readByte(); byte !== QUOTE; byte = this.readByte()) {
      if (byte !== BACKSLASH) this.assertSyntax(byte >= SPACE);
      else if (this.acceptCharacter('u')) this.assertSyntax(this.skipAll(HEX_DIGIT) >= 4);
      else this.assertSyntax(this.acceptAny(ESCAPED_CHARACTER));
    }
  }

  private skipNumber(): void {
    this.acceptCharacter('-');
    this.assertSyntax(this.acceptCharacter('0') || this.skipAll(DIGIT) > 0);
    if (this.acceptCharacter('.')) this.assertSyntax(this.skipAll(DIGIT) > 0);
    if (this.acceptAny(EXPONENT)) {
      this.acceptAny(SIGN);
      this.assertSyntax(this.skipAll(DIGIT) > 0);
    }
  }

  /** Returns 0, which no rule accepts, past the end. */
  private readByte(): number {
    return this.bytes[this.index++] ?? 0;
  }

  private acceptAny(byteClass: Uint8Array): boolean {
    const isMatch = byteClass[this.readByte()] === 1;
    if (!isMatch) this.index--;
    return isMatch;
  }

  private acceptCharacter(character: string): boolean {
    const isMatch = this.readByte() === toByte(character);
    if (!isMatch) this.index--;
    return isMatch;
  }

  /** Returns the number of skipped bytes. */
  private skipAll(byteClass: Uint8Array): number {
    let byteCount = 0;
    while (this.acceptAny(byteClass)) byteCount++;
    return byteCount;
  }

  private acceptToken(character: string): boolean {
    this.skipAll(WHITESPACE);
    return this.acceptCharacter(character);
  }

  private expectToken(character: string): void {
    this.assertSyntax(this.acceptToken(character));
  }

  private expectText(text: string): void {
    for (const character of text) this.assertSyntax(this.acceptCharacter(character));
  }

  private assertSyntax(isValid: boolean): void {
    if (!isValid) throw new SyntaxError(`Invalid JSON at byte ${this.index}`);
  }
}
