import { crc32, deflateRawSync } from 'node:zlib';

const NAME = Buffer.from('xl/worksheets/sheet1.xml');

/** Little-endian numbers, each given as `[bytes, value]`. */
function packed(...numbers) {
  return Buffer.concat(
    numbers.map(([bytes, value]) => {
      const buffer = Buffer.alloc(bytes);
      buffer.writeUIntLE(value, 0, bytes);
      return buffer;
    }),
  );
}

/** Gives a function that makes a small archive whose one sheet unpacks to `size` bytes, and declares any size. */
export function swollenWorkbook(size) {
  const sheet = Buffer.alloc(size, ' ');
  const data = deflateRawSync(sheet, { level: 1 });
  const checksum = crc32(sheet);
  return (declared = size) => {
    const facts = packed(
      [2, 20],
      [2, 0],
      [2, 8],
      [4, 0],
      [4, checksum],
      [4, data.length],
      [4, declared],
      [4, NAME.length],
    );
    const entry = Buffer.concat([Buffer.from('PK\x03\x04'), facts, NAME, data]);
    const directory = Buffer.concat([Buffer.from('PK\x01\x02\x14\0'), facts, Buffer.alloc(14), NAME]);
    const end = packed([4, 0], [2, 1], [2, 1], [4, directory.length], [4, entry.length], [2, 0]);
    return Buffer.concat([entry, directory, Buffer.from('PK\x05\x06'), end]);
  };
}
