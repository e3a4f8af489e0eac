const { device } = require('../__tests__/support/device');

class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }

  create() {}

  write(text) {
    device.files.set(this.uri, text);
  }

  async bytes() {
    device.fileReads += 1;
    return device.pickedFile.bytes;
  }
}

module.exports = { File, Paths: { cache: 'file:///cache' } };
