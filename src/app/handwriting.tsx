export { HandwritingScreen as default } from "@/src/lib/recognition/handwriting/handwriting-screen";
