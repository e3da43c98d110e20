components:
  schemas:
    HomeCorrections:
      type: object
