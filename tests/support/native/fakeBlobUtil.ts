import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

// react-native-blob-util on a real directory, with the platform differences of its native source.
const containerDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'footing-container-'));
const isIos = Platform.OS === 'ios';

export function removeContainer() {
  fs.rmSync(containerDirectory, { recursive: true, force: true });
}

/** Writes a file where a picker library would, and returns its percent-encoded URI. */
export function writePickerFile(fileName, content) {
  const directory = fs.mkdtempSync(path.join(containerDirectory, 'picker-'));
  fs.writeFileSync(path.join(directory, fileName), content);
  return `file://${directory}/${encodeURIComponent(fileName)}`;
}

function requireAbsent(targetPath) {
  if (fs.existsSync(targetPath)) {
    throw new Error(`'${targetPath}' already exists`);
  }
}

let capacityBytes = Infinity;

function countUsedBytes() {
  return fs
    .readdirSync(containerDirectory, { recursive: true })
    .map(entryPath => fs.statSync(path.join(containerDirectory, entryPath)))
    .reduce((byteCount, entry) => byteCount + (entry.isFile() ? entry.size : 0), 0);
}

/** Limits the disk to its present content plus `freeBytes`. */
export function setFreeBytes(freeBytes) {
  capacityBytes = countUsedBytes() + freeBytes;
}

/** Appends the bytes that fit. A write through a stream reports no error on iOS. */
function appendBytes(targetPath, content, { isStream = false } = {}) {
  const bytes = Buffer.from(content);
  const freeBytes = capacityBytes - countUsedBytes();
  fs.appendFileSync(targetPath, bytes.subarray(0, freeBytes));
  if (bytes.length > freeBytes && !(isIos && isStream)) {
    throw new Error(`File '${targetPath}' could not be written`);
  }
}

let onRequest;

/** Resolves with the next request, which stays pending until the test calls `respond` or `fail`. */
export function waitForRequest() {
  return new Promise(resolve => {
    onRequest = resolve;
  });
}

function startRequest(options, method, url, headers, body) {
  const request = { method, url, headers, bodyPath: body?.replace('ReactNativeBlobUtil-file://', '') };
  const task = new Promise((resolve, reject) => {
    request.fail = reject;
    request.respond = (status, responseBody = '', responseHeaders = {}) => {
      try {
        if (options.path) {
          fs.mkdirSync(path.dirname(options.path), { recursive: true });
          appendBytes(options.path, responseBody, { isStream: true });
        }
        resolve({ info: () => ({ status, headers: responseHeaders }) });
      } catch {
        reject(new Error('Download interrupted.'));
      }
    };
  });
  task.progress = listener => {
    request.emitDownloadProgress = listener;
    return task;
  };
  task.uploadProgress = listener => {
    request.emitUploadProgress = listener;
    return task;
  };
  task.cancel = () => request.fail(new Error('canceled'));
  onRequest(request);
  return task;
}

export const fakeBlobUtil = {
  base64: { decode: atob },
  wrap: filePath => `ReactNativeBlobUtil-file://${filePath}`,
  fetch: (...args) => startRequest({}, ...args),
  config: options => ({ fetch: (...args) => startRequest(options, ...args) }),
  fs: {
    dirs: {
      LibraryDir: isIos ? `${containerDirectory}/Library` : '',
      CacheDir: `${containerDirectory}/${isIos ? 'Library/Caches' : 'cache'}`,
      DocumentDir: `${containerDirectory}/${isIos ? 'Documents' : 'files'}`,
    },
    exists: async filePath => fs.existsSync(filePath),
    isDir: async filePath => fs.existsSync(filePath) && fs.statSync(filePath).isDirectory(),
    ls: async directory => fs.readdirSync(directory),
    stat: async filePath => ({ size: fs.statSync(filePath).size }),
    readFile: async (filePath, encoding) => fs.readFileSync(filePath, encoding),
    hash: async (filePath, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
    unlink: async filePath => fs.rmSync(filePath, { recursive: true, force: isIos }),
    async writeFile(targetPath, text, encoding) {
      fs.rmSync(targetPath, { force: true });
      await fakeBlobUtil.fs.appendFile(targetPath, text, encoding);
    },
    async cp(sourcePath, targetPath) {
      requireAbsent(targetPath);
      appendBytes(targetPath, fs.readFileSync(sourcePath));
    },
    async mv(sourcePath, targetPath) {
      if (isIos) {
        requireAbsent(targetPath);
      }
      fs.renameSync(sourcePath, targetPath);
    },
    async mkdir(directory) {
      requireAbsent(directory);
      fs.mkdirSync(directory, { recursive: true });
    },
    async slice(sourcePath, targetPath, start, end) {
      appendBytes(targetPath, fs.readFileSync(sourcePath).subarray(start, end), { isStream: true });
    },
    async appendFile(targetPath, data, encoding) {
      fs.mkdirSync(path.dirname(targetPath), { recursive: true });
      appendBytes(targetPath, encoding === 'uri' ? fs.readFileSync(data) : data);
    },
  },
};
