components:
  schemas:
    HomeLeave:
      type: object
