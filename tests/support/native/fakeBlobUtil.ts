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
      if (options.path) {
        fs.writeFileSync(options.path, responseBody);
      }
      resolve({ info: () => ({ status, headers: responseHeaders }) });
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
    cp: async (sourcePath, targetPath) =>
      fs.copyFileSync(sourcePath, targetPath, isIos ? fs.constants.COPYFILE_EXCL : 0),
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
      fs.writeFileSync(targetPath, fs.readFileSync(sourcePath).subarray(start, end));
    },
    async appendFile(targetPath, data, encoding) {
      fs.mkdirSync(path.dirname(targetPath), { recursive: true });
      fs.appendFileSync(targetPath, encoding === 'uri' ? fs.readFileSync(data) : data);
    },
  },
};
