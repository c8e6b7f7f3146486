// One owner for every video and still: see docs/privacy.md.

const FILE_LIBRARIES = ['expo-file-system', '@dr.pogodin/react-native-fs', 'expo-video-thumbnails'];
const FILE_APIS = ['getDirectory', 'showSaveFilePicker'];
const CAMERA_APIS = ['MediaRecorder', 'getUserMedia', 'recordAsync'];

/** Each of these would get round the store, or make a second copy of a clip outside it. */
const STORE_INSIDES = /(^|\/)(deviceFiles|sweepFolder|drawFrame)(\.web)?$/;
const EXPORTING_LIBRARIES = ['expo-media-library', 'expo-sharing', 'expo-image'];

/** The few names that a role may take from a library that is otherwise closed to it. */
const EXCEPTIONS = {
  // The analyser reads clips in ranges, and can do nothing else to them.
  reader: { '@dr.pogodin/react-native-fs': ['exists', 'read', 'readFile', 'stat'] },
  // The backup's adapter takes text, never a path, and shares the file that it wrote.
  text: {
    'expo-sharing': ['shareAsync'],
    'expo-file-system': ['Directory', 'File', 'Paths'],
    '@dr.pogodin/react-native-fs': ['TemporaryDirectoryPath'],
  },
};

const isFrom = (source, libraries) =>
  libraries.some((name) => source === name || source.startsWith(`${name}/`));

const rule = {
  meta: {
    type: 'problem',
    schema: [{ enum: ['store', 'camera', 'reader', 'text'] }],
    messages: {
      files: 'Only the clip store may touch video files. Use it instead of {{name}}.',
      camera: 'Only src/services/camera may use {{name}}, so that all footage reaches the clip store.',
      copies: '{{name}} can copy a clip or a frame to where the clip store cannot delete it.',
    },
  },
  create(context) {
    const [role] = context.options;
    const report = (node, messageId, name) => context.report({ node, messageId, data: { name } });

    const isException = (node, source) =>
      node.type === 'ImportDeclaration' &&
      source in (EXCEPTIONS[role] ?? {}) &&
      node.specifiers.every(({ imported }) => EXCEPTIONS[role][source].includes(imported?.name));

    const checkImport = (node, source) => {
      if (typeof source !== 'string' || node.importKind === 'type' || isException(node, source)) return;
      const touchesFiles = isFrom(source, FILE_LIBRARIES) || STORE_INSIDES.test(source);
      if (touchesFiles && role !== 'store') report(node, 'files', source);
      if (isFrom(source, ['expo-camera']) && role !== 'camera') report(node, 'camera', source);
      if (isFrom(source, EXPORTING_LIBRARIES)) report(node, 'copies', source);
    };

    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration': (node) =>
        checkImport(node, node.source?.value),
      'CallExpression[callee.name="require"]': (node) => checkImport(node, node.arguments[0]?.value),
      Identifier(node) {
        if (FILE_APIS.includes(node.name) && role !== 'store') report(node, 'files', node.name);
        if (CAMERA_APIS.includes(node.name) && role !== 'camera') report(node, 'camera', node.name);
      },
    };
  },
};

const plugins = { clips: { rules: { 'one-owner': rule } } };

const within = (folder, ...role) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: ['**/*.test.{ts,tsx}'],
  plugins,
  rules: { 'clips/one-owner': ['error', ...role] },
});

module.exports = [
  within('src'),
  within('src/features/clips/store', 'store'),
  within('src/services/clips', 'store'),
  within('src/services/camera', 'camera'),
  within('src/services/analyser', 'reader'),
  { ...within('src/services/backup', 'text'), files: ['src/services/backup/textFiles.ts'] },
];
