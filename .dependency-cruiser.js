/** The server's features in the order of a job's life. Each may import only those before it. */
const featureStack = [
  'diagnostics',
  'legal',
  'places',
  'notifications',
  'photos',
  'accounts',
  'helpers',
  'requests',
  'matching',
  'chat',
  'offers',
  'jobs',
  'money',
  'reviews',
  'safety',
  'personal-data',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to });

export default {
  forbidden: [
    forbid('no-cycles', '', { circular: true }),
    forbid('core-stands-alone', '^core/', { path: '^(app|server|dev|test|bench)/|node_modules/react' }),
    forbid('core-has-no-node', '^core/', { dependencyTypes: ['core'] }),
    forbid('app-imports-core-only', '^app/', { path: '^(server|dev|test|bench)/' }),
    forbid('server-imports-core-only', '^server/', { path: '^(app|dev|test|bench)/' }),
    forbid('dev-imports-no-tests', '^dev/', { path: '^(test|bench)/' }),
    forbid('foundations-import-no-feature', '^(server/src/(platform|payments)|app/src/(ui|device|api))/', {
      path: '/src/(features|backoffice)/',
    }),
    forbid('features-import-no-backoffice', '^server/src/features/', { path: '^server/src/backoffice/' }),
    ...featureStack.map((feature, position) =>
      forbid(`${feature}-imports-earlier-features`, `^server/src/features/${feature}/`, {
        path: '^server/src/features/',
        pathNot: `^server/src/features/(${featureStack.slice(0, position + 1).join('|')})/`,
      }),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^[a-z]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
