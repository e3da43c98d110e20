components:
  schemas:
    HomeNotifications:
      type: object
