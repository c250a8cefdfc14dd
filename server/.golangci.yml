version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustive
    - forbidigo
    - gocritic
    - misspell
    - nilerr
    - nilnil
    - nolintlint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    forbidigo:
      forbid:
        - pattern: ^time\.Now$
          msg: read the injected clock
    misspell:
      ignore-rules: [cancelled]
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test', '!**/internal/apitest/**']
          deny:
            - pkg: classtally/server/dev
              desc: the release builds without dev/
  exclusions:
    generated: lax
    presets: [std-error-handling]
    rules:
      - path: (_test\.go|^dev/|^internal/(clock|httpapi|realtime)/)
        linters: [forbidigo]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [classtally/server]
