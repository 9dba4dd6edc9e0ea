export { VoiceScreen as default } from "@/src/lib/recognition/voice/voice-screen";
