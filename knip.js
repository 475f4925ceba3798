// Entries that knip can't infer, and packages whose files are served instead of imported.
export default {
  // knip assumes that every Expo app uses expo-updates.
  ignoreDependencies: ['expo-updates'],
  workspaces: {
    dev: {
      entry: ['scripts/*.js', 'bench/processes/*.js'],
      ignoreDependencies: ['@expo-google-fonts/figtree'],
    },
    server: {
      entry: ['index.js', 'pages/**/*.js'],
      ignoreDependencies: ['pdfjs-dist'],
      ignoreUnresolved: [/pdfjs\//],
    },
    test: { entry: ['jest.*.config.js', 'e2e/{bench,screenshots}.js'] },
  },
};
