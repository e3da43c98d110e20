components:
  schemas:
    HomeInventory:
      type: object
