"""Socket.IO connections and events. Each socket joins only its device's room."""
