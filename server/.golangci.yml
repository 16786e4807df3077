version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, forbidigo, nilerr, nolintlint, revive, unconvert, usestdlibvars]
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - pkg: firnline/dev
              desc: production code must build with dev/ deleted
        features:
          files: ['**/internal/**', '!**/internal/app/**', '!$test']
          deny:
            - pkg: firnline/internal/app$
              desc: app wires the features, never the reverse
        asynq:
          files: ['$all', '!**/internal/jobs/**']
          deny:
            - pkg: github.com/hibiken/asynq
              desc: enqueue through internal/jobs
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: \.AutoMigrate$
          msg: write a SQL migration
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [firnline]
