export const PREVIEW_PORT = 8310
export const API_PORT = 4310
export const API_URL = `http://127.0.0.1:${API_PORT}`
